export { DeleteAccountScreen as default } from "@/settings/components/DeleteAccountScreen";
