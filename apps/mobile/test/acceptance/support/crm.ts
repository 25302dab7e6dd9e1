import { connectClient, createTenant, fakes } from "./realServer";

/** Creates a tenant with the default pipeline, and a manager's client that calls the API directly. */
export async function createCrmTenant() {
  const tenant = await createTenant();
  const webClient = await connectClient(tenant, tenant.manager);
  const { id: orgId } = webClient.workspace.getOrganization();
  const { data: pipeline } = await fakes.post(`/tenants/${orgId}/pipelines`);
  const sendRequest = async request =>
    (await webClient.workspace.api.sendRequest(request)).data;
  const getStageId = stageName =>
    pipeline.stages.find(stage => stage.name === stageName).id;

  function createRecord(url, fields) {
    return sendRequest({
      method: "post",
      url,
      body: { id: crypto.randomUUID(), ...fields }
    });
  }

  async function listRecords(url, query = {}) {
    return (await sendRequest({ method: "get", url, query })).items;
  }

  async function createCompanyCard(name, stageName) {
    const company = await createRecord("/companies", { name });
    return createRecord("/cards", {
      subject_type: "company",
      subject_id: company.id,
      pipeline_id: pipeline.id,
      stage_id: getStageId(stageName),
      value_cents: 150000
    });
  }

  function moveCard({ id, version }, stageName) {
    const body = { version, stage_id: getStageId(stageName) };
    return sendRequest({ method: "post", url: `/cards/${id}/move`, body });
  }

  return {
    tenant,
    getStageId,
    createRecord,
    listRecords,
    createCompanyCard,
    moveCard
  };
}
