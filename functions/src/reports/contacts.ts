import { compact, uniq } from "es-toolkit";
import { type CollectionReference, getFirestore } from "firebase-admin/firestore";

import { createConverter } from "@/functions/firestore/converter";

export type DepartmentContact = { departmentCode: string; serviceName: string; email: string };

function getContactsCollection(): CollectionReference<DepartmentContact> {
  return getFirestore()
    .collection("departmentContacts")
    .withConverter(createConverter<DepartmentContact>());
}

/** Returns the contacts that exist for `departmentCodes`, in the same order. */
export async function findContacts(departmentCodes: string[]): Promise<DepartmentContact[]> {
  const snapshots = await Promise.all(
    departmentCodes.map((code) => getContactsCollection().doc(code).get()),
  );
  return compact(snapshots.map((snapshot) => snapshot.data()));
}

/** Names each service once, since one office can cover several departments. */
export function listServiceNames(contacts: DepartmentContact[]): string[] {
  return uniq(contacts.map(({ serviceName }) => serviceName));
}

/** Adds or updates `contacts` in one commit. With `deletesOthers`, no other contact remains. */
export async function saveContacts(
  contacts: DepartmentContact[],
  { deletesOthers = false } = {},
): Promise<void> {
  const collection = getContactsCollection();
  const batch = getFirestore().batch();
  if (deletesOthers) {
    const savedCodes = new Set(contacts.map(({ departmentCode }) => departmentCode));
    for (const contactRef of await collection.listDocuments()) {
      if (!savedCodes.has(contactRef.id)) batch.delete(contactRef);
    }
  }
  for (const contact of contacts) batch.set(collection.doc(contact.departmentCode), contact);
  await batch.commit();
}
