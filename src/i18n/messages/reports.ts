export const en = {
  title: "Pollution reports",
  detailTitle: "Pollution report",
  newReport: "Report pollution",
  gate: {
    title: "Report pollution from the bank",
    message: "Amont e-mails your dated photo and its position to the department's service.",
  },
  empty: {
    title: "No reports yet",
    message: "Oil, foam, dead fish? Take a photo and Amont sends it to the department's service.",
  },
  notFound: { title: "Report not found", message: "This report is not in your list." },
  types: {
    oilFilm: "Oil film",
    deadFish: "Dead fish",
    foam: "Foam",
    discharge: "Discharge",
    other: "Other",
  },
  states: { queued: "Queued", sent: "Sent", failed: "Failed" },
  emergencyAdvice:
    "For a spill in progress or dead fish, this e-mail does not replace calling 112.",
  photo: {
    label: "Photo of the pollution",
    take: "Take a photo",
    retake: "Take a new photo",
    hint: "Show the water and, if you can, the source.",
    required: "A report needs a photo taken on the spot.",
    takenAt: "Taken at {{time}}",
    deadline: "Confirm your report before {{time}}",
  },
  position: {
    title: "Location",
    marker: "Location of the pollution",
    locating: "Finding your position…",
    locatingHint: "Stay near the pollution",
    notFound: "Your position couldn't be found. Check that location is on and move into the open.",
    approximate:
      "This position is approximate. Turn on precise location for Amont, or describe the place in the note.",
    permissionTitle: "Your location is needed",
    permissionMessage:
      "It tells the service where the pollution is. Allow Amont to use your location to make a report.",
  },
  form: {
    title: "New report",
    type: "What do you see?",
    typeRequired: "Choose the closest type.",
    note: "Note (optional)",
    notePlaceholder: "Colour, smell, extent, likely source…",
    noteTooLong: "Keep the note to {{maxLength}} characters.",
    shareEmail: "Share my e-mail address",
    shareEmailHint: "So that the service can reply to you",
    review: "Review report",
    problems: {
      photo: "The photo is missing.",
      type: "The type of pollution is missing.",
      note: "The note is too long.",
      expiredPhoto: "The photo is too old.",
      position: "Your position is missing.",
    },
  },
  confirmation: {
    title: "Confirm report",
    send: "Send report",
    offline: "You are offline. The report will be sent when Amont is open with a connection.",
    final: "A report can't be changed or withdrawn once it is sent.",
  },
  recipient: {
    none: "No service on file",
    unknownTitle: "Departmental service",
    unknownMessage: "Chosen from the position",
  },
  identity: {
    shared: { title: "E-mail address shared", message: "The service can reply to you" },
    anonymous: { title: "Anonymous", message: "The service doesn't see your address" },
  },
  delivery: {
    sent: "E-mail sent {{time}}. Thank you for looking after the river.",
    queued:
      "Amont has your report, but the e-mail has not left yet. It will be tried again automatically.",
    "no-contact":
      "Amont has no address for this department yet, so nobody receives this report. Call the town hall or the gendarmerie.",
    undeliverable:
      "The e-mail couldn't be sent after 4\u00a0attempts. The service has not been informed.",
    retry: "Send again",
    failedAgain: "The report still can't be sent.",
  },
};

export const fr: typeof en = {
  title: "Signalements",
  detailTitle: "Signalement",
  newReport: "Signaler une pollution",
  gate: {
    title: "Signalez une pollution depuis la berge",
    message: "Amont envoie votre photo datée et sa position au service du département.",
  },
  empty: {
    title: "Aucun signalement",
    message:
      "Hydrocarbures, mousse, poissons morts\u00a0? Prenez une photo, Amont l'envoie au service du département.",
  },
  notFound: {
    title: "Signalement introuvable",
    message: "Ce signalement n'est pas dans votre liste.",
  },
  types: {
    oilFilm: "Hydrocarbures",
    deadFish: "Poissons morts",
    foam: "Mousse",
    discharge: "Rejet",
    other: "Autre",
  },
  states: { queued: "En attente", sent: "Envoyé", failed: "Échec" },
  emergencyAdvice:
    "En cas de déversement en cours ou de poissons morts, cet e-mail ne remplace pas un appel au\u00a0112.",
  photo: {
    label: "Photo de la pollution",
    take: "Prendre une photo",
    retake: "Reprendre la photo",
    hint: "Cadrez l'eau et, si possible, l'origine de la pollution.",
    required: "Une photo prise sur place est nécessaire.",
    takenAt: "Photo prise à {{time}}",
    deadline: "À confirmer avant {{time}}",
  },
  position: {
    title: "Lieu",
    marker: "Lieu de la pollution",
    locating: "Localisation en cours…",
    locatingHint: "Restez près de la pollution",
    notFound:
      "Votre position est introuvable. Vérifiez que la localisation est activée et placez-vous à découvert.",
    approximate:
      "Cette position est approximative. Activez la position exacte pour Amont ou décrivez le lieu dans la note.",
    permissionTitle: "Votre position est nécessaire",
    permissionMessage:
      "Elle indique au service où se trouve la pollution. Autorisez Amont à y accéder pour faire un signalement.",
  },
  form: {
    title: "Nouveau signalement",
    type: "Que voyez-vous\u00a0?",
    typeRequired: "Choisissez le type le plus proche.",
    note: "Note (facultative)",
    notePlaceholder: "Couleur, odeur, étendue, origine probable…",
    noteTooLong: "Limitez la note à {{maxLength}} caractères.",
    shareEmail: "Indiquer mon e-mail",
    shareEmailHint: "Pour que le service puisse vous répondre",
    review: "Vérifier le signalement",
    problems: {
      photo: "Il manque la photo.",
      type: "Il manque le type de pollution.",
      note: "La note est trop longue.",
      expiredPhoto: "La photo est trop ancienne.",
      position: "Il manque votre position.",
    },
  },
  confirmation: {
    title: "Confirmation",
    send: "Envoyer le signalement",
    offline:
      "Vous êtes hors ligne. Le signalement partira dès qu'Amont sera ouvert avec une connexion.",
    final: "Une fois envoyé, un signalement ne peut être ni modifié ni retiré.",
  },
  recipient: {
    none: "Aucun service enregistré",
    unknownTitle: "Service départemental",
    unknownMessage: "Choisi d'après la position",
  },
  identity: {
    shared: { title: "E-mail communiqué", message: "Le service peut vous répondre" },
    anonymous: { title: "Anonyme", message: "Le service ne voit pas votre adresse" },
  },
  delivery: {
    sent: "E-mail envoyé ({{time}}). Merci de veiller sur la rivière.",
    queued:
      "Amont a reçu votre signalement, mais l'e-mail n'est pas encore parti. Un nouvel essai est prévu.",
    "no-contact":
      "Amont n'a pas encore d'adresse pour ce département\u00a0: personne ne reçoit ce signalement. Appelez la mairie ou la gendarmerie.",
    undeliverable:
      "L'e-mail n'a pas pu partir après 4\u00a0tentatives. Le service n'a pas été prévenu.",
    retry: "Renvoyer",
    failedAgain: "Le signalement ne peut toujours pas être envoyé.",
  },
};
