import { runExpo } from "./expo";

const port = process.env.PORT ?? "8081";

console.log(`Jackdaw's dev page: http://localhost:${port}\n`);
void runExpo(["start", "--web", "--localhost", "--port", port], "inherit").then(
  (exitCode) => process.exit(exitCode),
);
