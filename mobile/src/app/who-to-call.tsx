export { WhoToCallScreen as default } from "@/codes/components/WhoToCallScreen";
