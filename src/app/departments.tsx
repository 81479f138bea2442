export { DepartmentPicker as default } from "@/stations/components/DepartmentPicker";
