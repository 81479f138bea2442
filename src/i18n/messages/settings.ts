export const en = {
  account: "Your account",
  signInMessage: "Sign in to keep your favourite rivers. It's free.",
  reports: "Pollution reports",
  about: "About",
  version: "Amont {{version}}",
  premium: {
    title: "Amont Premium",
    status: {
      "signed-out": "Alerts, IGN map and catch log",
      free: "You are on the free plan",
      premium: "Active until {{date}}",
      lapsed: "Ended on {{date}}",
    },
    action: { free: "Upgrade to Premium", lapsed: "Renew Premium" },
  },
  permissions: {
    title: "Permissions",
    notifications: {
      title: "Notifications",
      granted: "Allowed",
      undetermined: "Off. Tap to receive alerts.",
      denied: "Blocked. Allow them in your phone's settings to receive alerts.",
    },
    location: {
      title: "Location",
      granted: "Allowed",
      undetermined: "Off. Tap to see what is near you.",
      denied: "Blocked. Allow it in your phone's settings for the map and SOS.",
    },
  },
  pseudonym: {
    title: "Pseudonym",
    label: "Your pseudonym",
    hint: "{{min}} to {{max}} characters.",
    error: "Use {{min}} to {{max}} ordinary characters.",
    note: "Other users see your pseudonym only in a distress alert.",
  },
  password: {
    title: "Password",
    note: "A password is optional: a code always signs you in. Saving one signs out your other phones.",
    saved: "Your password is saved.",
  },
  signOut: {
    action: "Sign out",
    question: "Sign out?",
    message: "This phone will stop receiving your alerts.",
    unsent_one:
      "$t(settings:signOut.message) {{count}} unsent change will wait here until you sign in again.",
    unsent_other:
      "$t(settings:signOut.message) {{count}} unsent changes will wait here until you sign in again.",
  },
  deletion: {
    title: "Delete account",
    heading: "Deleted for good with your account",
    data: {
      favourites: "Favourites and alerts",
      catches: "Catches and photos",
      positions: "Exit points and position",
      reports: "Pollution reports",
    },
    subscription: "This does not cancel your subscription. Cancel it first in your app store.",
    note: "To keep your catches, export them from the Catch log first. Reports already sent stay with the service that received them.",
    action: "Delete my account",
    question: "Delete your account?",
    warning: "Your data cannot be recovered afterwards.",
    done: "Your account has been deleted.",
  },
};

export const fr: typeof en = {
  account: "Votre compte",
  signInMessage: "Connectez-vous pour garder vos rivières favorites. C'est gratuit.",
  reports: "Signalements de pollution",
  about: "À propos",
  version: "Amont {{version}}",
  premium: {
    title: "Amont Premium",
    status: {
      "signed-out": "Alertes, carte IGN et carnet de prises",
      free: "Vous avez la formule gratuite",
      premium: "Actif jusqu'au {{date}}",
      lapsed: "Terminé le {{date}}",
    },
    action: { free: "Passer à Premium", lapsed: "Renouveler Premium" },
  },
  permissions: {
    title: "Autorisations",
    notifications: {
      title: "Notifications",
      granted: "Autorisées",
      undetermined: "Désactivées. Touchez pour recevoir les alertes.",
      denied: "Bloquées. Autorisez-les dans les réglages du téléphone pour recevoir les alertes.",
    },
    location: {
      title: "Localisation",
      granted: "Autorisée",
      undetermined: "Désactivée. Touchez pour voir ce qui est près de vous.",
      denied: "Bloquée. Autorisez-la dans les réglages du téléphone pour la carte et le SOS.",
    },
  },
  pseudonym: {
    title: "Pseudo",
    label: "Votre pseudo",
    hint: "De {{min}} à {{max}} caractères.",
    error: "Utilisez de {{min}} à {{max}} caractères courants.",
    note: "Les autres utilisateurs ne voient votre pseudo que dans une alerte de détresse.",
  },
  password: {
    title: "Mot de passe",
    note: "Le mot de passe est facultatif\u00a0: un code suffit pour vous connecter. En enregistrer un déconnecte vos autres téléphones.",
    saved: "Votre mot de passe est enregistré.",
  },
  signOut: {
    action: "Se déconnecter",
    question: "Vous déconnecter\u00a0?",
    message: "Ce téléphone ne recevra plus vos alertes.",
    unsent_one:
      "$t(settings:signOut.message) {{count}} modification non envoyée attendra votre prochaine connexion.",
    unsent_other:
      "$t(settings:signOut.message) {{count}} modifications non envoyées attendront votre prochaine connexion.",
  },
  deletion: {
    title: "Supprimer le compte",
    heading: "Supprimés définitivement",
    data: {
      favourites: "Favoris et alertes",
      catches: "Prises et photos",
      positions: "Points de sortie et position",
      reports: "Signalements de pollution",
    },
    subscription:
      "Votre abonnement ne sera pas résilié. Résiliez-le d'abord dans votre boutique d'applications.",
    note: "Pour garder vos prises, exportez d'abord votre carnet. Les signalements déjà envoyés restent auprès du service qui les a reçus.",
    action: "Supprimer mon compte",
    question: "Supprimer votre compte\u00a0?",
    warning: "Vos données ne pourront pas être récupérées.",
    done: "Votre compte a été supprimé.",
  },
};
