export { StationsScreen as default } from "@/stations/components/StationsScreen";
