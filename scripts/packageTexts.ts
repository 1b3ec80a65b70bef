import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const PACKAGES = join(__dirname, "../node_modules");

/** So that no large package outweighs the rest. */
const FILES_PER_PACKAGE = 6;
const CHARACTERS_PER_FILE = 20_000;
/** Minified, or made of data. */
const NOT_BY_HAND = /^.{500}/m;

/** Real text from the installed packages. The secret test's model counts two in three of them. */
export const readPackageTexts = (share: "counted" | "unseen") => {
  const packages = readdirSync(PACKAGES)
    .filter((name) => !/^\.|^@jackdaw$/.test(name))
    .filter((name) => (name.length % 3 === 0) === (share === "unseen"))
    .map((name) =>
      readdirSync(join(PACKAGES, name), {
        recursive: true,
        withFileTypes: true,
      })
        .filter((entry) => entry.isFile())
        .map((file) => join(file.parentPath, file.name))
        .sort(),
    );
  const read = (ending: RegExp) =>
    packages
      .flatMap((paths) =>
        paths.filter((path) => ending.test(path)).slice(0, FILES_PER_PACKAGE),
      )
      .map((path) => readFileSync(path, "utf8").slice(0, CHARACTERS_PER_FILE))
      .filter((text) => !NOT_BY_HAND.test(text));

  return {
    prose: read(/\.md$/),
    "source code": [
      /\.[jt]sx?$/,
      /\.(?:h|cpp|mm?|swift|kt|java)$/,
      /\.(?:sh|rb|py|css|html)$/,
    ].flatMap(read),
    configuration: read(/\.(?:json|ya?ml|xml|gradle|properties|podspec)$/),
  };
};

/** The distinct ASCII tokens of some texts, up to the length of the longest password. */
export const tokensIn = (texts: string[], shortest: number) =>
  [...new Set(texts.flatMap((text) => text.split(/\s+/)))].filter(
    (token) => token.length >= shortest && /^[!-~]{1,128}$/.test(token),
  );

/** Real text that holds no secret: the READMEs of the installed packages. */
export const readReadmes = () =>
  readdirSync(PACKAGES)
    .map((name) => join(PACKAGES, name, "README.md"))
    .filter(existsSync)
    .map((path) => readFileSync(path, "utf8"));
