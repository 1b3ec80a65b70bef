// Xcode and Gradle run this, with a platform and a folder, to put the keyboard into a build.
import * as z from "zod/mini";
import { bundleKeyboard, platformSchema } from "./bundle";

const [platform, destination] = z
  .tuple([platformSchema, z.string()])
  .parse(process.argv.slice(2));

bundleKeyboard(platform, destination);
