import type { DocumentData, FirestoreDataConverter } from "firebase-admin/firestore";

/** Types a collection. Only these functions write Firestore, so its content is not validated. */
export function createConverter<Data extends DocumentData>(): FirestoreDataConverter<Data> {
  return {
    toFirestore: (data) => data,
    fromFirestore: (snapshot) => snapshot.data() as Data,
  };
}
