export { ReplyRulesScreen as default } from "@/screens/replyRules/ReplyRulesScreen";
