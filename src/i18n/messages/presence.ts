export const en = {
  visibleToOthers: "Visible to others",
  turnedOn:
    "You show as an anonymous dot and get SOS alerts within 5 km, until 15 min after you leave the Map.",
  turnedOnWithoutPush:
    "You show as an anonymous dot. Notifications are off, so SOS alerts show only on the Map.",
  turnedOff: "Your dot is hidden. SOS alerts stop reaching you within 15 min.",
  stillHidden: "You are still hidden. {{reason}}",
  stillVisible: "You are still visible. {{reason}}",
};

export const fr: typeof en = {
  visibleToOthers: "Visible des autres",
  turnedOn:
    "Votre point est visible, sans votre pseudo. Vous recevez les SOS à moins de 5\u00a0km, jusqu'à 15\u00a0min après avoir quitté la carte.",
  turnedOnWithoutPush:
    "Votre point est visible, sans votre pseudo. Sans notifications, les SOS ne s'affichent que sur la carte.",
  turnedOff: "Votre point est masqué. Vous ne recevrez plus de SOS d'ici 15\u00a0min.",
  stillHidden: "Votre point reste masqué. {{reason}}",
  stillVisible: "Vous êtes toujours visible. {{reason}}",
};
