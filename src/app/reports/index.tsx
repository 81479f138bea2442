export { ReportsScreen as default } from "@/reports/components/ReportsScreen";
