export const en = {
  status: {
    offline: "Waiting for a connection",
    sending: "Sending…",
    delayed: "Not sent yet, retrying",
    refused: "Not sent",
  },
  deletionRefused: "Not deleted",
  savedOnPhone: "Saved on this phone. Amont sends it as soon as it can.",
  discard: {
    action: "Discard",
    title: "Discard this change?",
    saveMessage: "It exists only on this phone and will be lost.",
    deletionMessage: "The deletion will be cancelled.",
  },
  corrupt_one:
    "A change that was waiting on this phone is damaged and can't be sent. Check your latest entries.",
  corrupt_other:
    "{{count}} changes that were waiting on this phone are damaged and can't be sent. Check your latest entries.",
  dismiss: "Got it",
};

export const fr: typeof en = {
  status: {
    offline: "En attente de connexion",
    sending: "Envoi en cours…",
    delayed: "Envoi retardé, nouvel essai prévu",
    refused: "Envoi refusé",
  },
  deletionRefused: "Suppression refusée",
  savedOnPhone: "Votre saisie est sur ce téléphone. Amont l'envoie dès que possible.",
  discard: {
    action: "Abandonner",
    title: "Abandonner cette modification\u00a0?",
    saveMessage: "Elle n'existe que sur ce téléphone et sera perdue.",
    deletionMessage: "La suppression sera annulée.",
  },
  corrupt_one:
    "Une modification en attente sur ce téléphone est illisible et ne peut pas être envoyée. Vérifiez vos dernières saisies.",
  corrupt_other:
    "{{count}} modifications en attente sur ce téléphone sont illisibles et ne peuvent pas être envoyées. Vérifiez vos dernières saisies.",
  dismiss: "J'ai compris",
};
