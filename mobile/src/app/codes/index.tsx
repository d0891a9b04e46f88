export { CodeListScreen as default } from "@/codes/components/CodeListScreen";
