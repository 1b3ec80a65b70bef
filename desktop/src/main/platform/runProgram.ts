import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** The line that a program prints for the user's choice in its dialog, or null if they cancel. */
export const askProgram = (program: string, args: string[]) =>
  promisify(execFile)(program, args).then(
    ({ stdout }) => stdout.replace(/\r?\n$/, "") || null,
    () => null,
  );

/** Whether a program could be started, and ended well. */
export const runProgram = (program: string, args: string[]) =>
  promisify(execFile)(program, args).then(
    () => true,
    () => false,
  );
