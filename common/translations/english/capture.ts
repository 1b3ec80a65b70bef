export const capture = {
  outcome: {
    saved: "Clip saved",
    unchanged: "Already saved",
    empty: "Nothing to save: the clipboard is empty",
    emptyShare: "Nothing to save: the other app sent no text or file",
    protected: "Not saved: protected content",
    likelySecret: "Not saved: protected content",
    refused: "Not saved: permission to paste was refused",
    changedWhileReading: "Not saved: the clipboard changed. Try again",
    textTooLarge: "Not saved: text can be up to 5 MB",
    fileTooLarge: "Not saved: files can be up to 50 MB",
    needsPro: "Not saved: the free tier keeps text and links",
    needsApp: "Not saved: images and files are saved in the Jackdaw app",
    privateField: "Not saved: this field is private",
    failed: "Could not save. Check your free storage and try again",
  },
  saveAnyway: "Save anyway",
} as const;
