export { InvasivesScreen as default } from "@/wildlife/components/invasives/InvasivesScreen";
