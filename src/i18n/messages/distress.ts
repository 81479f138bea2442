export const en = {
  title: "Distress alert",
  needsHelp: "{{pseudonym}} needs help",
  sentAt: "Sent at {{time}} · {{age}}",
  message: "“{{message}}”",
  directions: {
    N: "north of you",
    NE: "north-east of you",
    E: "east of you",
    SE: "south-east of you",
    S: "south of you",
    SW: "south-west of you",
    W: "west of you",
    NW: "north-west of you",
  },
  positionTitle: "Position to give to 112",
  permission: "Allow location to see how far away this person is.",
  noDistance: "Your position was not found, so the distance is unknown.",
  approximateDistance: "One of the two positions is approximate.",
  safety: "Stay out of the water. Amont has not called the emergency services: call 112.",
  acknowledge: "I'm coming",
  acknowledged: "You answered that you're coming.",
  acknowledgeFailed: "Your answer was not sent. {{reason}}",
  helpers_one: "{{count}} person is coming",
  helpers_other: "{{count}} people are coming",
  ended: {
    resolved: {
      title: "Alert cancelled",
      message: "{{pseudonym}} has cancelled this alert. Their position is no longer shared.",
    },
    expired: {
      title: "Alert expired",
      message: "{{pseudonym}} sent it over 2 hours ago. If in doubt, call 112.",
    },
  },
  unavailable: {
    title: "Alert unavailable",
    message: "This alert has been removed, or was sent to another account.",
  },
  signedOut: {
    title: "Sign in to see this alert",
    message: "Only the users who received an alert can open it.",
  },
};

export const fr: typeof en = {
  title: "Alerte de détresse",
  needsHelp: "{{pseudonym}} a besoin d'aide",
  sentAt: "Envoyée à {{time}} · {{age}}",
  message: "«\u00a0{{message}}\u00a0»",
  directions: {
    N: "au nord",
    NE: "au nord-est",
    E: "à l'est",
    SE: "au sud-est",
    S: "au sud",
    SW: "au sud-ouest",
    W: "à l'ouest",
    NW: "au nord-ouest",
  },
  positionTitle: "Position à donner au 112",
  permission: "Autorisez la localisation pour savoir à quelle distance est cette personne.",
  noDistance: "Votre position est introuvable\u00a0: la distance est inconnue.",
  approximateDistance: "L'une des deux positions est approximative.",
  safety: "N'entrez pas dans l'eau. Amont n'a pas prévenu les secours\u00a0: appelez le\u00a0112.",
  acknowledge: "J'arrive",
  acknowledged: "Vous avez indiqué que vous arrivez.",
  acknowledgeFailed: "Votre réponse n'est pas partie. {{reason}}",
  helpers_one: "{{count}} personne est en route",
  helpers_other: "{{count}} personnes sont en route",
  ended: {
    resolved: {
      title: "Alerte annulée",
      message: "{{pseudonym}} a annulé cette alerte. Sa position n'est plus partagée.",
    },
    expired: {
      title: "Alerte expirée",
      message:
        "{{pseudonym}} l'a envoyée il y a plus de 2\u00a0heures. Dans le doute, appelez le\u00a0112.",
    },
  },
  unavailable: {
    title: "Alerte indisponible",
    message: "Cette alerte a été supprimée ou était destinée à un autre compte.",
  },
  signedOut: {
    title: "Connectez-vous pour voir cette alerte",
    message: "Seuls les destinataires d'une alerte peuvent l'ouvrir.",
  },
};
