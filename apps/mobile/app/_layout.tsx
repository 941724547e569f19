export { RootLayout as default } from "@/screens/root/RootLayout";
export { UnexpectedErrorScreen as ErrorBoundary } from "@/screens/root/ErrorScreens";
