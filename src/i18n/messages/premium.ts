export const en = {
  title: "Amont Premium",
  tagline: "Know your river before you go.",
  features: {
    alerts: { title: "Flow alerts", description: "When your rivers rise or fall" },
    charts: { title: "30-day charts", description: "Seasonal weather, up to 100 favourites" },
    map: { title: "IGN map", description: "Exit points and help from nearby users" },
    catches: { title: "Catch log", description: "With the flow at the time of each catch" },
    reports: { title: "Pollution reports", description: "Sent to the service in charge" },
  },
  plansLabel: "Plans",
  plans: {
    year: {
      name: "Yearly",
      unit: "per year",
      renewal: "Renews at {{price}} a year until you cancel.",
    },
    month: {
      name: "Monthly",
      unit: "per month",
      renewal: "Renews at {{price}} a month until you cancel.",
    },
  },
  subscribe: "Subscribe",
  activate: "Activate Premium",
  restore: "Restore purchases",
  restoring: "Restoring…",
  terms: "Terms",
  privacy: "Privacy",
  active: "Premium is active on your account.",
  continue: "Continue",
  unavailable: "Subscriptions are unavailable at the moment. Try again later.",
  offline: "You need a connection to subscribe.",
  outcomes: {
    activated: "Premium is active. Tight lines!",
    cancelled: "Purchase cancelled. You have not been charged.",
    refused: "The store refused the payment. Check your payment method and try again.",
    pending: "Your payment is waiting for approval. Premium starts once the store confirms it.",
    unconfirmed:
      "The store has your purchase, but Amont couldn't confirm it yet. Activating it costs nothing more.",
    expired: "Your subscription has ended. Choose a plan to renew it.",
    "nothing-to-restore": "No purchase to restore was found.",
  },
};

export const fr: typeof en = {
  title: "Amont Premium",
  tagline: "Connaissez votre rivière avant de partir.",
  features: {
    alerts: { title: "Alertes de débit", description: "Quand l'eau monte ou baisse" },
    charts: {
      title: "Courbes sur 30\u00a0jours",
      description: "Météo de saison, 100\u00a0favoris",
    },
    map: { title: "Carte IGN", description: "Points de sortie et entraide" },
    catches: { title: "Carnet de prises", description: "Avec le débit à chaque prise" },
    reports: { title: "Signalement de pollution", description: "Transmis au service compétent" },
  },
  plansLabel: "Formules",
  plans: {
    year: {
      name: "Annuel",
      unit: "par an",
      renewal: "Renouvelé à {{price}} par an jusqu'à résiliation.",
    },
    month: {
      name: "Mensuel",
      unit: "par mois",
      renewal: "Renouvelé à {{price}} par mois jusqu'à résiliation.",
    },
  },
  subscribe: "S'abonner",
  activate: "Activer Premium",
  restore: "Restaurer",
  restoring: "Restauration…",
  terms: "Conditions",
  privacy: "Confidentialité",
  active: "Premium est actif sur votre compte.",
  continue: "Continuer",
  unavailable: "Les abonnements sont indisponibles pour le moment. Réessayez plus tard.",
  offline: "Une connexion est nécessaire pour vous abonner.",
  outcomes: {
    activated: "Premium est actif. Bonne pêche\u00a0!",
    cancelled: "Achat annulé. Rien ne vous a été facturé.",
    refused: "Le paiement a été refusé. Vérifiez votre moyen de paiement et réessayez.",
    pending: "Votre paiement attend une validation. Premium s'activera dès sa confirmation.",
    unconfirmed:
      "Votre achat est enregistré, mais Amont n'a pas encore pu le confirmer. L'activer ne coûte rien de plus.",
    expired: "Votre abonnement a pris fin. Choisissez une formule pour le renouveler.",
    "nothing-to-restore": "Aucun achat à restaurer n'a été trouvé.",
  },
};
