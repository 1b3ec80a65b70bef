/** A thumbnail is made on each device, and kept beside its asset until that is erased. */
export const thumbnailName = (assetRef: string) => `${assetRef}.thumbnail`;

/** The asset that a file in the asset folder belongs to. */
export const assetRefOf = (fileName: string) => fileName.replace(/\..*/, "");

/** An image or file in the asset folder. Its file name is the user's, and never safe as a path. */
export interface StoredAsset {
  assetRef: string;
  mimeType: string;
  fileName: string | null;
}
