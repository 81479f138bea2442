export const en = {
  add: "Add to favourites",
  remove: "Remove from favourites",
  confirmRemoval: {
    title: "Remove this favourite?",
    message: "Its alert will be deleted too.",
    action: "Remove",
  },
  moveUp: "Move up",
  moveDown: "Move down",
  moved: "Moved to position {{position}} of {{total}}",
  reorderHint: "Touch and hold a card to move it.",
  lapsed: "Your Premium has ended. You keep your favourites, without alerts or weather.",
  freeLimit: {
    title: "{{used}} of {{limit}} free favourites",
    message: "Follow more rivers with Premium",
  },
  empty: {
    title: "No favourites yet",
    message: "Tap the star on a station to follow its flow here.",
    action: "Browse stations",
  },
  signedOut: {
    title: "Your rivers at a glance",
    message: "Sign in to keep your favourite stations here, even when you have no signal.",
  },
};

export const fr: typeof en = {
  add: "Ajouter aux favoris",
  remove: "Retirer des favoris",
  confirmRemoval: {
    title: "Retirer ce favori\u00a0?",
    message: "Son alerte sera également supprimée.",
    action: "Retirer",
  },
  moveUp: "Monter",
  moveDown: "Descendre",
  moved: "Déplacé en position {{position}} sur {{total}}",
  reorderHint: "Appuyez longuement sur un favori pour le déplacer.",
  lapsed: "Votre abonnement Premium a pris fin. Vous gardez vos favoris, sans alertes ni météo.",
  freeLimit: {
    title: "Favoris gratuits\u00a0: {{used}}/{{limit}}",
    message: "Suivez plus de rivières avec Premium",
  },
  empty: {
    title: "Pas encore de favoris",
    message: "Touchez l'étoile d'une station pour suivre son débit ici.",
    action: "Parcourir les stations",
  },
  signedOut: {
    title: "Vos rivières en un coup d'œil",
    message: "Connectez-vous pour retrouver ici vos stations favorites, même sans réseau.",
  },
};
