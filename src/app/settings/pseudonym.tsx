export { PseudonymScreen as default } from "@/settings/components/PseudonymScreen";
