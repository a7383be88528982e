import { PHOTO_SIDE } from "@bqs/domain/tasks";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as Picker from "expo-image-picker";

export type PhotoSource = "camera" | "gallery";

/** A JPEG that is small enough to send. Its file lasts only until the system clears its caches. */
export interface Photo {
  uri: string;
}

const SOURCES = {
  camera: {
    permission: Picker.getCameraPermissionsAsync,
    ask: Picker.requestCameraPermissionsAsync,
    open: Picker.launchCameraAsync,
  },
  gallery: {
    permission: Picker.getMediaLibraryPermissionsAsync,
    ask: Picker.requestMediaLibraryPermissionsAsync,
    open: Picker.launchImageLibraryAsync,
  },
};

/** Android also reports a lapsed "Only this time" as denied, but lets the app ask again. */
export async function isDenied(source: PhotoSource): Promise<boolean> {
  const { granted, canAskAgain } = await SOURCES[source].permission();
  return !granted && !canAskAgain;
}

async function shrink({ uri, width, height }: Picker.ImagePickerAsset): Promise<Photo> {
  const edits = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE)
    edits.resize(width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  const image = await edits.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  edits.release();
  image.release();
  return { uri: saved.uri };
}

export async function pickPhoto(source: PhotoSource): Promise<Photo | "cancelled" | "denied"> {
  const { ask, open } = SOURCES[source];
  if (!(await ask()).granted) return "denied";
  const asset = (await open({ mediaTypes: "images" })).assets?.[0];
  return asset ? shrink(asset) : "cancelled";
}

/** The photo that was taken or chosen while Android had ended the app. */
export async function interruptedPhoto(): Promise<Photo | undefined> {
  const result = await Picker.getPendingResultAsync();
  const asset = result && "assets" in result ? result.assets?.[0] : undefined;
  return asset && shrink(asset);
}
