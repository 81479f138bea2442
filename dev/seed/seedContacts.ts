import { DEPARTMENT_NAMES } from "@/domain/geo/departments";
import { type DepartmentContact, saveContacts } from "@/functions/reports/contacts";

export function buildTestContact(departmentCode: string): DepartmentContact {
  return {
    departmentCode,
    serviceName: `Police de l'eau – ${DEPARTMENT_NAMES[departmentCode]}`,
    email: `sd${departmentCode.toLowerCase()}@example.test`,
  };
}

export function seedContacts(): Promise<void> {
  return saveContacts(Object.keys(DEPARTMENT_NAMES).map(buildTestContact));
}
