export function PipelineScreen(): null {
  return null;
}
