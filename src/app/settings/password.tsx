export { PasswordScreen as default } from "@/settings/components/PasswordScreen";
