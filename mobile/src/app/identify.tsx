export { IdentifyScreen as default } from "@/wildlife/components/identify/IdentifyScreen";
