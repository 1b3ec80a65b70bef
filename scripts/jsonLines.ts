import { readFileSync } from "node:fs";
import * as z from "zod/mini";

z.config(z.locales.en());

/** Ends a command with a message and no stack trace. */
export const exitWith = (message: string): never => {
  console.error(message);
  process.exit(1);
};

const attempt = <Result>(place: string, step: () => Result) => {
  try {
    return step();
  } catch (error) {
    const cause =
      error instanceof z.core.$ZodError
        ? z.prettifyError(error)
        : (error as Error).message;
    return exitWith(`${place}: ${cause}`);
  }
};

/** The rows of a UTF-8 file of JSON lines. A bad line ends the command, and is named. */
export const readJsonLines = <Row>(
  path: string,
  schema: z.ZodMiniType<Row>,
): Row[] =>
  attempt(path, () =>
    new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(path)),
  )
    .split(/\r\n?|\n/)
    .flatMap((line, index) =>
      line.trim()
        ? [
            attempt(`${path}, line ${index + 1}`, () =>
              schema.parse(JSON.parse(line)),
            ),
          ]
        : [],
    );
