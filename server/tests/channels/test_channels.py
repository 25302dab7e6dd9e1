from dev.settings import DEV_CREDENTIALS


def test_credentials_are_encrypted_at_rest(tenant):
    assert DEV_CREDENTIALS.access_token.encode() not in tenant.whatsapp.encrypted_credentials


def test_channel_list_holds_only_the_organizations_channels(agent, tenant, other_tenant):
    assert agent.list_ids("/channels") == [str(tenant.whatsapp.id)]
