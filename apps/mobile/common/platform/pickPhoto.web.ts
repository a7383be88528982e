import { PHOTO_SIDE } from "@bqs/domain/tasks";
import type { Photo, PhotoSource } from "./pickPhoto";

/** A browser's file chooser needs no permission. */
export const isDenied = async (): Promise<boolean> => false;

export const interruptedPhoto = async (): Promise<undefined> => undefined;

function chooseFile(source: PhotoSource): Promise<File | undefined> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: "image/*",
    hidden: true,
  });
  if (source === "camera") input.setAttribute("capture", "environment");
  // Safari drops the choice of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    input.click();
  });
}

export async function pickPhoto(source: PhotoSource): Promise<Photo | "cancelled"> {
  const file = await chooseFile(source);
  if (!file) return "cancelled";
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_SIDE / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(Math.ceil(picture.width * scale), Math.ceil(picture.height * scale));
  const pen = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
  // JPEG has no transparency, and would show it as black.
  pen.fillStyle = "white";
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = "high";
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 })) };
}
