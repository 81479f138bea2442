/** Default stations of the fake Hub'Eau that tests, seeds and screenshots refer to. */
export const STATION_CODES = {
  /** L'Ain at Pont-d'Ain: daily dam releases, and rising when the fake starts. */
  ain: "V271201001",
  /** L'Orb at Bédarieux. */
  orb: "Y251002001",
  /** La Seine at Alfortville. */
  seine: "F490000104",
  /** La Saône at Trévoux. */
  heightOnly: "U470001001",
  /** Le Suran at Germagnat: publishes 5 h late. */
  stale: "V281404001",
  /** Le Furans at Pugieu: its last reading is 3 days old. */
  stopped: "V145431002",
  /** La Reyssouze at Journans: in service, but has never reported, so it is not listed. */
  silent: "U400000101",
  /** La Dunières at Dunières: reports although the referentiel marks it as closed. */
  closed: "K045402001",
};
