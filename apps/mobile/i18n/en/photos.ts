export default {
  photo: "Photo",
  camera: "Camera",
  gallery: "Gallery",
  open: "Open photo",
  remove: "Remove photo",
  onItsWay: "A photo is on its way",
  notLoaded: "The photo could not be loaded.",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  denied: {
    camera: "The app may not use the camera. You can allow it in the phone's settings.",
    gallery: "The app may not open your photos. You can allow it in the phone's settings.",
  },
  failed: {
    camera: "The photo could not be taken. Try again.",
    gallery: "That file could not be read as a photo. Choose another.",
  },
} as const;
