export { CatchFormScreen as default } from "@/catches/components/form/CatchFormScreen";
