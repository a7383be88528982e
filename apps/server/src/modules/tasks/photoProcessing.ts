import { LIMITS } from "@bqs/domain/common";
import { PHOTO_SIDE } from "@bqs/domain/tasks";
import pLimit from "p-limit";
import sharp from "sharp";
import { invalid } from "../../common/errors";

export interface Photo {
  image: Buffer;
  thumbnail: Buffer;
}

const THUMBNAIL_SIDE = 320;

// sharp also reads SVG, TIFF and more. Those decoders never see an upload.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"],
});
sharp.cache(false);

/** A progressive or interlaced file is decoded whole, so photos take turns to keep memory bounded. */
const inTurn = pLimit(1);

const refuse = (message: string) => (): never => {
  throw invalid("photo", message);
};

async function redraw(file: Buffer): Promise<Photo> {
  // sharp writes no metadata unless asked, so the place and the camera are left behind.
  const image = await sharp(file, { autoOrient: true, failOn: "error" })
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer();
  return { image, thumbnail: await sharp(image).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer() };
}

/** Judges a file by its content, and gives it as an upright JPEG with a thumbnail. */
export async function processPhoto(file: Buffer): Promise<Photo> {
  const readHeader = async (): Promise<{ width: number; height: number }> =>
    sharp(file, { limitInputPixels: false, failOn: "error" }).metadata();
  const { width, height } = await readHeader().catch(refuse("Photo must be a JPEG, PNG or WebP picture."));
  if (width * height > LIMITS.photoPixels)
    throw invalid("photo", `Photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  return inTurn(redraw, file).catch(refuse("Photo is damaged or incomplete. Take or choose it again."));
}
