export { ContactDetailsScreen as default } from "@/settings/components/ContactDetailsScreen";
