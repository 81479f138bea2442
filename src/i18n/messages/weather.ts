export const en = {
  air: "Air",
  pressure: "Pressure",
  average: "{{values}} (avg.)",
  source: "Air and pressure: seasonal average at {{sourceName}}",
  loading: "Air and pressure: loading…",
  unavailable: "Air and pressure: not available",
};

export const fr: typeof en = {
  air: "Air",
  pressure: "Pression",
  average: "{{values}} (moy.)",
  source: "Air et pression\u00a0: moyenne saisonnière ({{sourceName}})",
  loading: "Air et pression\u00a0: chargement…",
  unavailable: "Air et pression\u00a0: indisponibles",
};
