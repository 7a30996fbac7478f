import type { ScenarioName } from './scenarios.js';

export const ROLES = ['anonymous', 'stranger', 'sender', 'driver', 'agent'] as const;
export type Role = (typeof ROLES)[number];

type AccessRow = [
  scenario: ScenarioName,
  anonymous: number,
  stranger: number,
  sender: number,
  driver: number,
  agent: number,
];

/** The HTTP status that each role gets for a valid request, by operation id. */
export const ACCESS_TABLE: Record<string, AccessRow> = {
  // Public
  getHealth: ['accounts', 200, 200, 200, 200, 200],
  getReadiness: ['accounts', 200, 200, 200, 200, 200],
  reportCrash: ['accounts', 204, 204, 204, 204, 204],
  requestSignInCode: ['accounts', 204, 204, 204, 204, 204],
  verifySignInCode: ['accounts', 200, 200, 200, 200, 200],

  // The caller's account
  endSession: ['accounts', 401, 204, 204, 204, 204],
  listSessions: ['accounts', 401, 200, 200, 200, 200],
  endOtherSessions: ['accounts', 401, 204, 204, 204, 204],
  requestFreshCode: ['accounts', 401, 204, 204, 204, 204],
  verifyFreshCode: ['accounts', 401, 204, 204, 204, 204],
  requestEmailChange: ['accounts', 401, 204, 204, 204, 204],
  changeEmail: ['accounts', 401, 401, 200, 401, 401],
  getAccount: ['booked', 401, 200, 200, 200, 200],
  updateProfile: ['accounts', 401, 200, 200, 200, 200],
  updateVehicle: ['accounts', 401, 200, 200, 200, 200],
  updateLocale: ['accounts', 401, 200, 200, 200, 200],
  listDefaultVehicles: ['accounts', 401, 200, 200, 200, 200],
  getNotificationSettings: ['accounts', 401, 200, 200, 200, 200],
  updateNotificationSettings: ['accounts', 401, 200, 200, 200, 200],
  registerDeviceToken: ['accounts', 401, 204, 204, 204, 204],
  exportAccountData: ['booked', 401, 200, 200, 200, 200],
  getDeletionPreview: ['booked', 401, 200, 200, 200, 200],
  deleteAccount: ['booked', 401, 204, 409, 409, 204],

  // Other users
  getPublicProfile: ['booked', 401, 200, 200, 200, 200],
  listReviews: ['completed', 401, 200, 200, 200, 200],
  getRatingDistribution: ['completed', 401, 200, 200, 200, 200],
  listBlockedUsers: ['accounts', 401, 200, 200, 200, 200],
  blockUser: ['accounts', 401, 204, 409, 204, 204],
  unblockUser: ['accounts', 401, 204, 204, 204, 204],

  // Photos; the one that is read is the pickup photo
  uploadPhoto: ['accounts', 401, 200, 200, 200, 200],
  getPhoto: ['pickedUp', 401, 404, 200, 200, 200],

  // Posting
  searchPlaces: ['accounts', 401, 200, 200, 200, 200],
  estimateSize: ['accounts', 401, 200, 200, 200, 200],
  estimatePrice: ['alert', 401, 200, 200, 200, 200],
  listCoverQuotes: ['accounts', 401, 200, 200, 200, 200],
  listDrafts: ['draft', 401, 200, 200, 200, 200],
  getDraft: ['draft', 401, 404, 200, 404, 404],
  saveDraft: ['draft', 401, 404, 200, 404, 404],
  deleteDraft: ['draft', 401, 204, 204, 204, 204],
  listSavedAddresses: ['address', 401, 200, 200, 200, 200],
  saveAddress: ['address', 401, 404, 200, 404, 404],
  deleteSavedAddress: ['address', 401, 204, 204, 204, 204],
  validateStops: ['accounts', 401, 204, 204, 204, 204],
  publishParcel: ['accounts', 401, 200, 200, 200, 200],
  editParcel: ['offered', 401, 403, 200, 403, 403],
  getParcelContent: ['offered', 401, 403, 200, 403, 403],
  copyParcelToDraft: ['cancelled', 401, 403, 200, 403, 403],
  listShipments: ['booked', 401, 200, 200, 200, 200],
  getShipment: ['booked', 401, 403, 200, 403, 403],

  // Finding parcels
  getParcel: ['booked', 401, 200, 200, 200, 200],
  getRoute: ['accounts', 401, 200, 200, 200, 200],
  searchParcelsAlongRoute: ['offered', 401, 200, 200, 200, 200],
  getCorridor: ['accounts', 401, 200, 200, 200, 200],
  searchParcelsNearby: ['offered', 401, 200, 200, 200, 200],
  planTrip: ['offered', 401, 200, 200, 200, 200],
  listAlerts: ['alert', 401, 200, 200, 200, 200],
  createAlert: ['accounts', 401, 200, 200, 200, 200],
  updateAlert: ['alert', 401, 404, 200, 404, 404],
  deleteAlert: ['alert', 401, 204, 204, 204, 204],
  listMatchingDrivers: ['invitable', 401, 403, 200, 403, 403],
  inviteDriver: ['invitable', 401, 403, 204, 403, 403],
  listInvitations: ['invited', 401, 200, 200, 200, 200],
  dismissInvitation: ['invited', 401, 204, 204, 204, 204],

  // Offers
  createOffer: ['offered', 401, 200, 403, 409, 200],
  sendTripOffers: ['offered', 401, 200, 200, 200, 200],
  listReceivedOffers: ['offered', 401, 403, 200, 403, 403],
  getOwnOffer: ['offered', 401, 200, 200, 200, 200],
  acceptOffer: ['offered', 401, 403, 200, 403, 403],
  declineOffer: ['offered', 401, 403, 200, 403, 403],
  withdrawOffer: ['offered', 401, 403, 403, 200, 403],
  updateOffer: ['offered', 401, 403, 403, 200, 403],
  proposePrice: ['offered', 401, 403, 200, 403, 403],
  answerPriceProposal: ['priceProposed', 401, 403, 403, 200, 403],
  republishParcel: ['cancelled', 401, 403, 200, 403, 403],

  // Scheduling
  getScheduleOptions: ['booked', 401, 403, 200, 200, 403],
  getBookingSchedule: ['scheduleProposed', 401, 403, 200, 200, 403],
  proposeSchedule: ['booked', 401, 403, 200, 200, 403],
  answerScheduleProposal: ['scheduleProposed', 401, 403, 403, 200, 403],
  withdrawScheduleProposal: ['scheduleProposed', 401, 403, 200, 403, 403],

  // Chat
  listConversations: ['offered', 401, 200, 200, 200, 200],
  openConversation: ['offered', 401, 404, 200, 200, 404],
  getConversation: ['booked', 401, 404, 200, 200, 404],
  listMessages: ['booked', 401, 404, 200, 200, 404],

  // Payment and cancellation
  getCheckout: ['reserved', 401, 403, 200, 403, 403],
  payForParcel: ['reserved', 401, 403, 200, 403, 403],
  getReceipt: ['booked', 401, 403, 200, 403, 403],
  getCancellationPreview: ['booked', 401, 403, 200, 200, 403],
  cancelParcel: ['offered', 401, 403, 204, 403, 403],

  // Delivery
  listDeliveries: ['booked', 401, 200, 200, 200, 200],
  listDeliveryDays: ['booked', 401, 200, 200, 200, 200],
  getRouteSheet: ['booked', 401, 403, 403, 200, 403],
  submitHandover: ['pickedUp', 401, 403, 403, 200, 403],
  getPositionSharing: ['onTheWay', 401, 200, 200, 200, 200],
  startPositionSharing: ['booked', 401, 403, 403, 200, 403],
  stopPositionSharing: ['onTheWay', 401, 403, 403, 204, 403],
  updateDriverPosition: ['onTheWay', 401, 409, 409, 204, 409],
  getDriverPosition: ['onTheWay', 401, 403, 200, 403, 403],
  listTrackingLinks: ['booked', 401, 403, 200, 403, 403],
  createTrackingLink: ['booked', 401, 403, 200, 403, 403],
  revokeTrackingLink: ['booked', 401, 403, 204, 403, 403],
  confirmDelivery: ['delivered', 401, 403, 204, 403, 403],
  getReviewSubject: ['completed', 401, 403, 200, 200, 403],
  createReview: ['completed', 401, 403, 204, 204, 403],

  // Wallet
  getWallet: ['completed', 401, 200, 200, 200, 200],
  listWalletEntries: ['completed', 401, 200, 200, 200, 200],
  setPayoutAccount: ['accounts', 401, 204, 204, 204, 204],
  checkVerification: ['completed', 401, 409, 409, 200, 409],
  listSavedCards: ['savedCard', 401, 200, 200, 200, 200],
  removeSavedCard: ['savedCard', 401, 204, 204, 204, 204],
  createPayout: ['completed', 401, 409, 409, 200, 409],

  // Documents
  listInvoices: ['booked', 401, 200, 200, 200, 200],
  getInvoice: ['invoiced', 401, 404, 200, 404, 404],
  getBillingDetails: ['accounts', 401, 200, 200, 200, 200],
  updateBillingDetails: ['accounts', 401, 204, 204, 204, 204],
  getYearlyEarnings: ['completed', 401, 200, 200, 200, 200],
  getStatement: ['completed', 401, 200, 200, 200, 200],

  // Support
  listTickets: ['ticket', 401, 200, 200, 200, 200],
  createTicket: ['offered', 401, 403, 200, 200, 403],
  getTicket: ['ticket', 401, 404, 200, 404, 404],
  listTicketMessages: ['ticket', 401, 404, 200, 404, 404],
  replyToTicket: ['ticket', 401, 404, 204, 404, 404],
  markTicketRead: ['ticket', 401, 404, 204, 404, 404],
  requestDriverHelp: ['booked', 401, 403, 403, 200, 403],
  reportListing: ['offered', 401, 200, 403, 200, 200],
  reportUser: ['accounts', 401, 200, 409, 200, 200],
  getDisputeTerms: ['delivered', 401, 403, 200, 403, 403],
  reportProblem: ['delivered', 401, 403, 200, 403, 403],
  addClaim: ['disputedWithoutClaim', 401, 403, 200, 403, 403],
  getDispute: ['disputed', 401, 404, 200, 200, 404],

  // Back office
  getMarketplace: ['accounts', 401, 403, 403, 403, 200],
  exportDriverEarnings: ['accounts', 401, 403, 403, 403, 200],
  getSecondFactor: ['accounts', 401, 403, 403, 403, 200],
  verifySecondFactor: ['accounts', 401, 403, 403, 403, 204],
  getOverview: ['accounts', 401, 403, 403, 403, 200],
  listAuditEntries: ['accounts', 401, 403, 403, 403, 200],
  listAgentTickets: ['ticket', 401, 403, 403, 403, 200],
  getAgentTicket: ['ticket', 401, 403, 403, 403, 200],
  listAgentTicketMessages: ['ticket', 401, 403, 403, 403, 200],
  listReportedChatMessages: ['report', 401, 403, 403, 403, 200],
  startTicket: ['accounts', 401, 403, 403, 403, 200],
  answerTicket: ['ticket', 401, 403, 403, 403, 204],
  assignTicket: ['ticket', 401, 403, 403, 403, 204],
  closeTicket: ['ticket', 401, 403, 403, 403, 204],
  listAgentDisputes: ['disputed', 401, 403, 403, 403, 200],
  getAgentDispute: ['disputed', 401, 403, 403, 403, 200],
  listDisputeChatMessages: ['disputed', 401, 403, 403, 403, 200],
  previewSettlement: ['disputed', 401, 403, 403, 403, 200],
  openDispute: ['pickedUp', 401, 403, 403, 403, 204],
  settleDispute: ['disputed', 401, 403, 403, 403, 200],
  listAgentParcels: ['booked', 401, 403, 403, 403, 200],
  getAgentParcel: ['booked', 401, 403, 403, 403, 200],
  getAgentDriverPosition: ['onTheWay', 401, 403, 403, 403, 200],
  cancelParcelAsAgent: ['booked', 401, 403, 403, 403, 204],
  completeHandover: ['booked', 401, 403, 403, 403, 204],
  unlockCode: ['codeLocked', 401, 403, 403, 403, 204],
  listAgentUsers: ['accounts', 401, 403, 403, 403, 200],
  getAgentUser: ['booked', 401, 403, 403, 403, 200],
  suspendUser: ['accounts', 401, 403, 403, 403, 204],
  reinstateUser: ['suspended', 401, 403, 403, 403, 204],
  listRefusedOperations: ['cancelled', 401, 403, 403, 403, 200],
  writeOffPayout: ['unpayableDriver', 401, 403, 403, 401, 204],
  getAgentWallet: ['accounts', 401, 403, 403, 403, 200],
  releasePayouts: ['suspended', 401, 403, 403, 403, 204],
  removePayoutAccount: ['chargedBack', 401, 403, 403, 403, 204],
  listChargebacks: ['chargedBack', 401, 403, 403, 403, 200],
  resolveChargeback: ['chargedBack', 401, 403, 403, 403, 204],
  retryOperation: ['cancelled', 401, 403, 403, 403, 204],
};

export function getAccessRule(operationId: string) {
  const [scenarioName, ...statuses] = ACCESS_TABLE[operationId]!;
  return {
    scenarioName,
    statusesByRole: Object.fromEntries(ROLES.map((role, index) => [role, statuses[index]])),
    allowedRoles: ROLES.filter((_, index) => statuses[index]! < 400),
    refusedRoles: ROLES.filter((_, index) => statuses[index]! >= 400),
  };
}
