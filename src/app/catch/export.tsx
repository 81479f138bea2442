export { ExportSheet as default } from "@/catches/components/ExportSheet";
