export const en = {
  scale: "Scale: {{distance}}. Map © IGN",
  unavailable: {
    title: "Map unavailable",
    message: "This version of Amont can't display the map.",
  },
  gate: {
    title: "Find your way on the river",
    message: "The IGN map with your exit points, your stations and other users within 5\u00a0km.",
  },
  controls: {
    showAerial: "Show aerial photos",
    showPlan: "Show the IGN plan",
    recenter: "Centre on my position",
    reports: "Pollution reports",
  },
  markers: { user: "Your position" },
  notices: {
    locationNeeded: "Allow location to see where you are, your nearest exit and who is nearby.",
    approximate: "Your position is approximate. Turn on precise location.",
    noFix: "Your position can't be found. Check that location is on, and move into the open.",
    staleFix: "Your position was last found {{age}}.",
    offline: "Offline. Parts of the map may be missing.",
    nearbyUnavailable: "Nearby users can't be loaded. Trying again…",
    lapsed: "Your Premium has ended. The map is read-only.",
  },
};

export const fr: typeof en = {
  scale: "Échelle\u00a0: {{distance}}. Carte © IGN",
  unavailable: {
    title: "Carte indisponible",
    message: "Cette version d'Amont ne peut pas afficher la carte.",
  },
  gate: {
    title: "Repérez-vous sur la rivière",
    message:
      "La carte IGN avec vos points de sortie, vos stations et les utilisateurs à moins de 5\u00a0km.",
  },
  controls: {
    showAerial: "Afficher les photos aériennes",
    showPlan: "Afficher le plan IGN",
    recenter: "Centrer sur ma position",
    reports: "Signalements de pollution",
  },
  markers: { user: "Votre position" },
  notices: {
    locationNeeded: "Autorisez la localisation pour vous situer et voir qui est à proximité.",
    approximate: "Position approximative. Activez la position exacte.",
    noFix: "Position introuvable. Vérifiez la localisation et placez-vous à découvert.",
    staleFix: "Dernière position relevée {{age}}.",
    offline: "Hors ligne. La carte peut être incomplète.",
    nearbyUnavailable: "Impossible de voir qui est à proximité. Nouvel essai en cours…",
    lapsed: "Premium a pris fin. La carte est en consultation seule.",
  },
};
