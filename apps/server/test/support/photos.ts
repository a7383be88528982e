import sharp from "sharp";

/** Finish it with `.jpeg().toBuffer()` or the like. */
export const aPicture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });

/** A multipart body. A Buffer becomes a file that claims to be a JPEG. */
export function form(fields: Record<string, unknown>) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (Buffer.isBuffer(value)) body.append(name, new Blob([value], { type: "image/jpeg" }), "photo.jpg");
    else body.append(name, String(value));
  }
  return body;
}
