/** The text of every file in one of the page's folders. */
export const filesIn = (page, folder) =>
  page.evaluate(async (name) => {
    const resultOf = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await resultOf(indexedDB.open(name));
    const files = database.transaction("files").objectStore("files").getAll();
    return new Blob(await resultOf(files)).text();
  }, folder);

export const putFile = (page, folder, name, text) =>
  page.evaluate(
    async (file) => {
      const opening = indexedDB.open(file.folder);
      await new Promise((resolve) => (opening.onsuccess = resolve));
      opening.result
        .transaction("files", "readwrite")
        .objectStore("files")
        .put(file.text, file.name);
    },
    { folder, name, text },
  );
