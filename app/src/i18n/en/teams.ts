export const teams = {
  myTeams: 'My teams',
  name: 'Team name',
  newTeam: 'New team',
  create: 'Create a team',
  createAnother: 'Create another team',
  createHint: 'You will be its admin: you invite the members and write the reports of meets.',
  createSubmit: 'Create the team',
  rename: 'Rename the team',
  admin: 'Admin',
  invited: 'Invitation sent',
  you: '(you)',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  memberActions: 'Actions for {{name}}',
  tabs: { members: 'Members', dogs: 'Shared dogs' },
  empty: {
    title: 'Hunt as a team',
    message:
      'Share your packs, plan meets and sign outings together. To join a team, give its admin your handle: @{{handle}}',
  },
  invitation: {
    title: 'You are invited to join',
    accept: 'Join',
    decline: 'Decline',
    declineTitle: 'Decline this invitation?',
  },
  invite: {
    action: 'Invite',
    actionFor: 'Invite {{name}}',
    title: 'Invite a hunter',
    member: 'Already a member',
  },
  sharing: {
    action: 'Share my dogs',
    pickerLabel: 'Shared with {{team}}',
    sharedWith: 'Shared with',
    privacy:
      'Teammates see a shared dog’s details, aptitudes and pedigree. They never see its chip, tattoo, certificate, results, care or breeding.',
    emptyTitle: 'No shared dogs yet',
    emptyMessage: 'Any member can tick a shared dog in an outing signed by the team.',
  },
  naming: {
    label: 'Name my dogs outside the team',
    hint: 'Otherwise, in a teammate’s published outing, others read “a teammate’s dog”.',
  },
  handOver: {
    action: 'Make admin',
    title: 'Hand the team over to {{name}}?',
    message: 'You stay a member, but no longer invite, remove members or convert meets.',
    confirm: 'Hand over',
  },
  remove: {
    action: 'Remove from the team',
    title: 'Remove {{name}}?',
    message:
      'Their dogs stop being shared and their answers to meets are removed. Past outings are kept.',
    confirm: 'Remove',
  },
  withdraw: {
    action: 'Withdraw the invitation',
    title: 'Withdraw the invitation sent to {{name}}?',
    message: 'You can send another one later.',
    confirm: 'Withdraw',
  },
  leave: {
    action: 'Leave the team',
    title: 'Leave {{name}}?',
    message:
      'Your dogs stop being shared and your answers to meets are removed. You keep your own outings.',
    confirm: 'Leave',
  },
  delete: {
    action: 'Delete the team',
    title: 'Delete {{name}}?',
    message:
      'Its meets are deleted for every member and dogs stop being shared. Each outing stays with its author.',
    confirm: 'Delete',
  },
};
