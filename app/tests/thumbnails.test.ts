import { createThumbnailer } from "@jackdaw/app/src/common/clips/thumbnails";
import { createMemoryFolder } from "@jackdaw/dev/src/fakes/memoryFolder";

test("a thumbnail is kept, unless its image was erased while it was drawn", async () => {
  const assets = createMemoryFolder();
  for (const name of ["kept", "erased"])
    await assets.write(name, new Uint8Array(1));
  const scaled = () => assets.remove("erased").then(() => "data:,picture");
  const thumbnail = createThumbnailer({ assets, images: { scaled } });

  for (const assetRef of ["erased", "kept"]) await thumbnail({ assetRef });
  expect(await assets.list()).toEqual(["kept", "kept.thumbnail"]);
});
