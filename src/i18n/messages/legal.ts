export const en = {
  privacy: {
    title: "Privacy",
    summary: "Your spots stay yours. Amont shows no advertising and sells no data.",
    sections: [
      {
        heading: "Your account",
        body: "You can browse rivers without an account. With one, we keep your e-mail address, pseudonym, favourites, alerts, exit points, catches, reports, photos and subscription receipt, only to provide the service. For notifications, we also keep your phone's notification identifier, language and time zone.",
      },
      {
        heading: "Your position",
        body: "Amont reads your position only while it is open. The map sends it to find users near you. We keep it only if you turn on “Visible to others”: for 15\u00a0minutes, others then see an anonymous dot and their distress alerts reach you. No other user sees your catches or exit points.",
      },
      {
        heading: "What you choose to send",
        body: "A distress alert shows your pseudonym, position and message to users within 5\u00a0km. A pollution report sends its photo, position and note to the departmental service, with your e-mail address only if you agree.",
      },
      {
        heading: "Our providers",
        body: "Google Firebase hosts accounts and data. Other providers carry e-mails and notifications, store photos and check subscriptions. IGN and Mapbox can receive your IP address when a map loads, and IGN the area shown.",
      },
      {
        heading: "How long we keep it",
        body: "Your last position and distress alerts are erased within about two days, and your alert history after 30 days. The rest stays until you delete it or your account, which we erase within 30 days. A report that has been sent stays with the service that received it.",
      },
      {
        heading: "Your rights",
        body: "You can export your catch log, change your pseudonym and delete your account in the app. To access, correct or object to the use of other data, write to the publisher named on Amont's store page. You can also complain to the CNIL (cnil.fr).",
      },
    ],
  },
  terms: {
    title: "Terms of use",
    summary: "Amont helps you plan a day by the water. On the bank, trust what you see.",
    sections: [
      {
        heading: "Readings and alerts",
        body: "Readings come from public gauges and are not checked. They can be late, missing or wrong, and an alert may not reach you. Amont cannot warn you of a dam release or a flash flood in time. Follow Vigicrues, local signs and official instructions. Temperature and pressure are seasonal averages.",
      },
      {
        heading: "Emergencies",
        body: "If a life is at risk, call 112 first. Nearby users are not rescuers, and there may be none. Send a distress alert only when you need help, and never put yourself in danger to answer one.",
      },
      {
        heading: "Pollution reports",
        body: "Report only what you have seen. A report is an e-mail to the departmental service: it is neither a formal complaint nor an emergency call, and Amont cannot promise a reply.",
      },
      {
        heading: "Premium",
        body: "Premium is billed by your app store at the price shown before you buy. It renews until you cancel it in the store; deleting the app or your account does not cancel it. When it ends, alerts stop and your catches stay readable.",
      },
      {
        heading: "Your account and content",
        body: "Your photos and notes belong to you. You allow Amont to store them and to send them where you ask. Keep your codes and password to yourself, and choose a respectful pseudonym. An account used for false alerts or reports may be closed. Checking the fishing regulations is up to you.",
      },
    ],
  },
  credits: {
    title: "Data credits",
    hubeau: "Stations, flows and heights. Licence Ouverte.",
    ign: "Base map and aerial photos. Licence Ouverte.",
    mapbox: "Map display.",
    meteoFrance: "SYNOP observations, from which Amont computes seasonal averages.",
    naturalEarth: "Department boundaries. Public domain.",
    ofb: "Fish species names, together with the FAO's lists.",
    note: "Amont is independent of these organisations, which do not endorse it.",
    linkFailed: "Open {{url}} in your browser.",
  },
};

export const fr: typeof en = {
  privacy: {
    title: "Confidentialité",
    summary:
      "Vos coins restent les vôtres. Amont n'affiche aucune publicité et ne vend aucune donnée.",
    sections: [
      {
        heading: "Votre compte",
        body: "Les rivières se consultent sans compte. Si vous en créez un, nous conservons vos adresse e-mail, pseudo, favoris, alertes, points de sortie, prises, signalements, photos et reçu d'abonnement, uniquement pour fournir le service. Pour les notifications, nous conservons aussi l'identifiant de notification, la langue et le fuseau horaire de votre téléphone.",
      },
      {
        heading: "Votre position",
        body: "Amont ne lit votre position que lorsque l'application est ouverte. La carte la transmet pour trouver les utilisateurs proches. Nous ne la conservons que si vous choisissez d'être visible\u00a0: pendant 15\u00a0minutes, les autres voient alors un point anonyme et leurs alertes de détresse vous parviennent. Aucun autre utilisateur ne voit vos prises ni vos points de sortie.",
      },
      {
        heading: "Ce que vous choisissez d'envoyer",
        body: "Une alerte de détresse montre votre pseudo, votre position et votre message aux utilisateurs situés à moins de 5\u00a0km. Un signalement de pollution transmet sa photo, sa position et sa note au service départemental, avec votre adresse e-mail seulement si vous l'acceptez.",
      },
      {
        heading: "Nos prestataires",
        body: "Google Firebase héberge les comptes et les données. D'autres prestataires acheminent les e-mails et les notifications, stockent les photos et vérifient les abonnements. L'IGN et Mapbox peuvent recevoir votre adresse IP au chargement d'une carte, et l'IGN la zone affichée.",
      },
      {
        heading: "Durée de conservation",
        body: "Votre dernière position et les alertes de détresse sont effacées sous deux jours environ, l'historique de vos alertes après 30\u00a0jours. Le reste est conservé jusqu'à sa suppression ou celle de votre compte, que nous effaçons sous 30\u00a0jours. Un signalement déjà envoyé reste auprès du service qui l'a reçu.",
      },
      {
        heading: "Vos droits",
        body: "Vous pouvez exporter votre carnet, changer de pseudo et supprimer votre compte dans l'application. Pour consulter ou rectifier d'autres données, ou vous opposer à leur utilisation, écrivez à l'éditeur indiqué sur la fiche d'Amont dans votre boutique d'applications. Vous pouvez aussi saisir la CNIL (cnil.fr).",
      },
    ],
  },
  terms: {
    title: "Conditions d'utilisation",
    summary:
      "Amont vous aide à préparer une sortie. Au bord de l'eau, fiez-vous à ce que vous voyez.",
    sections: [
      {
        heading: "Mesures et alertes",
        body: "Les mesures proviennent de stations publiques et ne sont pas vérifiées. Elles peuvent être tardives, absentes ou fausses, et une alerte peut ne pas vous parvenir. Amont ne peut pas vous prévenir à temps d'un lâcher de barrage ou d'une crue soudaine. Suivez Vigicrues, les panneaux et les consignes officielles. La température et la pression sont des moyennes de saison.",
      },
      {
        heading: "Urgences",
        body: "Si une vie est en danger, appelez d'abord le 112. Les utilisateurs à proximité ne sont pas des secouristes, et il peut n'y en avoir aucun. N'envoyez une alerte de détresse que si vous avez besoin d'aide, et ne vous mettez jamais en danger pour y répondre.",
      },
      {
        heading: "Signalements de pollution",
        body: "Ne signalez que ce que vous avez constaté. Un signalement est un e-mail adressé au service départemental\u00a0: ce n'est ni une plainte ni un appel d'urgence, et Amont ne peut pas garantir de réponse.",
      },
      {
        heading: "Premium",
        body: "Premium est facturé par votre boutique d'applications au prix affiché avant l'achat. Il se renouvelle jusqu'à sa résiliation dans la boutique\u00a0; supprimer l'application ou votre compte ne le résilie pas. À son terme, les alertes s'arrêtent et vos prises restent consultables.",
      },
      {
        heading: "Votre compte et vos contenus",
        body: "Vos photos et vos notes vous appartiennent. Vous autorisez Amont à les stocker et à les transmettre à votre demande. Gardez vos codes et votre mot de passe pour vous, et choisissez un pseudo respectueux. Un compte utilisé pour de fausses alertes ou de faux signalements peut être fermé. Il vous revient de vérifier la réglementation de la pêche.",
      },
    ],
  },
  credits: {
    title: "Sources des données",
    hubeau: "Stations, débits et hauteurs. Licence Ouverte.",
    ign: "Fond de carte et photos aériennes. Licence Ouverte.",
    mapbox: "Affichage de la carte.",
    meteoFrance: "Observations SYNOP, dont Amont tire des moyennes de saison.",
    naturalEarth: "Limites des départements. Domaine public.",
    ofb: "Noms des espèces de poissons, avec les listes de la FAO.",
    note: "Amont est indépendant de ces organismes, qui ne le cautionnent pas.",
    linkFailed: "Ouvrez {{url}} dans votre navigateur.",
  },
};
