export { SosSheet as default } from "@/sos/components/SosSheet";
