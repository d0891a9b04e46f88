import type { ContentItem } from "@glannau/core/content/content";
import type { ImageCredit } from "@glannau/core/content/fields";
import { getItemMediaPaths } from "@glannau/core/content/media";

import type { ContentChange } from "../diffContent";
import { updateContentDirectory } from "../directory/updateContentDirectory";
import type { EditorClient } from "./editorClient";

export type ImageTarget =
  | { type: "species" | "sites"; id: string; field: "photos" }
  | { type: "scenes"; id: string; field: "nowImageUrl" | "changedImageUrl" };

interface ImageUpload {
  image: Blob;
  credit: ImageCredit;
  target: ImageTarget;
}

type ItemWithImages = ContentItem<ImageTarget["type"]>;

/** Appends a photo or replaces a panorama, and keeps the credits of the images that remain. */
function addImage(
  item: ItemWithImages,
  mediaPath: string,
  { target, credit }: ImageUpload,
): ItemWithImages {
  const updatedItem =
    "photos" in item
      ? { ...item, photos: [...new Set([...item.photos, mediaPath])] }
      : { ...item, [target.field]: mediaPath };
  const credits = { ...item.imageCredits, [mediaPath]: credit };
  return {
    ...updatedItem,
    imageCredits: Object.fromEntries(
      getItemMediaPaths(updatedItem).map((path) => [path, credits[path]]),
    ),
  };
}

/** Uploads an image to the server, and records its path and credit in the target item's file. */
export function attachImage(
  client: EditorClient,
  directory: string,
  upload: ImageUpload,
): Promise<ContentChange[]> {
  const { type, id } = upload.target;
  return updateContentDirectory(directory, async (content) => {
    const items: ItemWithImages[] = content[type];
    if (!items.some((item) => item.id === id)) {
      throw new Error(`No item in ${type} has the id "${id}"`);
    }

    const { path } = await client.uploadMedia(
      type === "scenes" ? "panorama" : "photo",
      upload.image,
    );
    return { [type]: items.map((item) => (item.id === id ? addImage(item, path, upload) : item)) };
  });
}
