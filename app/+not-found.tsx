export { NotFoundScreen as default } from "@/components/app/fault-screens";
