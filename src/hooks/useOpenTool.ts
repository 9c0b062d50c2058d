import { router, useNavigationContainerRef } from "expo-router";

import type { GenerateRequest } from "../../contract/schemas";
import { replaceGeneratorDraft } from "../store/generatorDraft";
import { useApp } from "./useApp";

type ToolRoute = "/generator" | "/prompt-builder" | "/images-to-pdf" | "/compressor";

interface RouteTree {
  routes: readonly { name: string; state?: RouteTree }[];
}

function containsRoute(tree: RouteTree | undefined, route: string): boolean {
  return !!tree?.routes.some(
    ({ name, state }) => `/${name}` === route || containsRoute(state, route),
  );
}

/** Returns a function that goes back to a tool that is in the stack, and otherwise pushes it. */
export function useOpenTool() {
  const navigationRef = useNavigationContainerRef();

  return (route: ToolRoute) => {
    if (containsRoute(navigationRef.getRootState(), route)) router.dismissTo(route);
    else router.navigate(route);
  };
}

/** Returns a function that fills the generator's draft and opens it. */
export function useOpenGenerator() {
  const { stores } = useApp();
  const openTool = useOpenTool();

  return (fields: Pick<GenerateRequest, "prompt"> & Partial<GenerateRequest>) => {
    replaceGeneratorDraft(stores, fields);
    openTool("/generator");
  };
}
