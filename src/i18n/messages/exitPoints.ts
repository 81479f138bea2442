export const en = {
  listTitle: "Exit points",
  editTitle: "Exit point",
  newTitle: "New exit point",
  marker: "Exit point: {{label}}",
  addHere: "Add an exit point here",
  showOnMap: "Show {{label}} on the map",
  summary: {
    nearest: "Nearest exit · {{direction}}",
    count_one: "{{count}} saved",
    count_other: "{{count}} saved",
    hint: "Press and hold the map",
  },
  empty: {
    title: "No exit point yet",
    message: "Mark the places where you can leave the river. The map then shows the nearest one.",
  },
  form: {
    label: "Label",
    placeholder: "Old bridge, car park…",
    labelError: "Enter a label of 1 to {{maxLength}} characters.",
  },
  position: {
    current: "Your position",
    accuracy: "Your position, within {{distance}}",
    fromUser: "{{direction}} from you",
    noFix: "Your position can't be found. You can also press and hold the map.",
    locationNeeded: "Allow location to add an exit point here, or press and hold the map.",
  },
  deletion: {
    title: "Delete this exit point?",
    message: "“{{label}}” will be removed from your map.",
  },
  notFound: "This exit point is no longer on your map.",
};

export const fr: typeof en = {
  listTitle: "Points de sortie",
  editTitle: "Point de sortie",
  newTitle: "Nouveau point",
  marker: "Point de sortie\u00a0: {{label}}",
  addHere: "Ajouter un point de sortie",
  showOnMap: "Voir {{label}} sur la carte",
  summary: {
    nearest: "Sortie à {{direction}}",
    count_one: "{{count}} enregistré",
    count_other: "{{count}} enregistrés",
    hint: "Faites un appui long sur la carte",
  },
  empty: {
    title: "Aucun point de sortie",
    message: "Marquez les endroits où quitter la rivière. La carte vous indique le plus proche.",
  },
  form: {
    label: "Nom",
    placeholder: "Vieux pont, parking…",
    labelError: "Saisissez un nom de 1 à {{maxLength}} caractères.",
  },
  position: {
    current: "Votre position",
    accuracy: "Votre position, à {{distance}} près",
    fromUser: "À {{direction}} de vous",
    noFix: "Position introuvable. Vous pouvez aussi faire un appui long sur la carte.",
    locationNeeded:
      "Autorisez la localisation pour ajouter un point ici, ou faites un appui long sur la carte.",
  },
  deletion: {
    title: "Supprimer ce point de sortie\u00a0?",
    message: "«\u00a0{{label}}\u00a0» sera retiré de votre carte.",
  },
  notFound: "Ce point de sortie n'est plus sur votre carte.",
};
