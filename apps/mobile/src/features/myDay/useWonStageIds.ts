import { usePipelines } from "../pipeline/usePipelines";

export function useWonStageIds(): string[] {
  return usePipelines()
    .flatMap(pipeline => pipeline.stages)
    .filter(stage => stage.kind === "won")
    .map(stage => stage.id);
}
