import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LatestPartnerApplication']>} */
export function fetchOwnApplication() {
  return apiClient.get('/me/partner-application');
}

/** @returns {Promise<Schemas['PartnerApplication']>} */
export function submitApplication({ city, ...application }) {
  return apiClient.post('/me/partner-application', { ...application, city_id: city.id });
}

/** @returns {Promise<Schemas['PaginatedOperatorPartnerApplicationList']>} */
export function fetchApplications(status) {
  return apiClient.get('/operator/partner-applications', { params: { status } });
}

/** @returns {Promise<Schemas['OperatorPartnerApplication']>} */
export function fetchApplication(applicationId) {
  return apiClient.get(`/operator/partner-applications/${applicationId}`);
}

export function approveApplication(applicationId) {
  return apiClient.post(`/operator/partner-applications/${applicationId}/approve`);
}

export function rejectApplication({ applicationId, reason }) {
  return apiClient.post(`/operator/partner-applications/${applicationId}/reject`, { reason });
}

/** @returns {Promise<Schemas['PaginatedOperatorPartnerList']>} */
export function fetchPartners() {
  return apiClient.get('/operator/partners');
}

/** @returns {Promise<Schemas['OperatorPartnerDetail']>} */
export function fetchPartner(partnerId) {
  return apiClient.get(`/operator/partners/${partnerId}`);
}

/** `action` is "deactivate" or "reactivate". */
export function changePartnerAccess({ partnerId, action }) {
  return apiClient.post(`/operator/partners/${partnerId}/${action}`);
}

export function addStaffMember({ partnerId, contact }) {
  return apiClient.post(`/operator/partners/${partnerId}/staff`, { contact });
}

export function removeStaffMember({ partnerId, userId }) {
  return apiClient.delete(`/operator/partners/${partnerId}/staff/${userId}`);
}
