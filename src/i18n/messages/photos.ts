export const en = {
  cameraDenied: "To take a photo, allow Amont to use the camera in your phone's settings.",
  failed: "The photo couldn't be added. Check that your phone has free space and try again.",
};

export const fr: typeof en = {
  cameraDenied:
    "Pour prendre une photo, autorisez Amont à utiliser l'appareil photo dans les réglages du téléphone.",
  failed:
    "La photo n'a pas pu être ajoutée. Vérifiez qu'il reste de l'espace sur le téléphone et réessayez.",
};
