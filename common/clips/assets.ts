import type { ClipContent } from "./clip";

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

/** Null for a text or a link. */
export const assetOf = ({
  assetRef,
  mimeType,
  fileName,
}: Pick<ClipContent, keyof StoredAsset>): StoredAsset | null =>
  assetRef === null || mimeType === null
    ? null
    : { assetRef, mimeType, fileName };
