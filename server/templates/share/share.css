.cover {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 16px;
  background: var(--tint);
  object-fit: cover;
}
.price {
  margin: 0;
  color: var(--primary);
  font-size: 1.25rem;
  font-weight: 700;
}
a.card {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.firm,
dl div {
  display: flex;
  gap: 1rem;
  align-items: center;
  justify-content: space-between;
}
.verified {
  padding: 0.25rem 0.625rem;
  border-radius: 1rem;
  background: var(--success-fill);
  color: var(--success);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.stores {
  text-align: center;
}
.stores a {
  display: inline-block;
  padding: 0.75rem;
  font-weight: 600;
}
dl.card {
  padding-block: 0.25rem;
}
dl div {
  padding: 0.75rem 0;
}
dl div + div {
  border-top: 1px solid var(--divider);
}
dt {
  flex: none;
  color: var(--secondary-text);
}
dd {
  margin: 0;
  font-weight: 600;
  text-align: right;
}
.prose {
  white-space: pre-line;
}
.profile {
  margin-top: 0;
  padding-block: 1.5rem;
  text-align: center;
}
.profile img {
  width: 5rem;
  height: 5rem;
  border-radius: 50%;
  object-fit: cover;
}
.grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}
.grid .card {
  margin: 0;
  padding: 0 0 0.75rem;
  overflow: hidden;
  font-size: 0.875rem;
}
.grid img {
  display: block;
  width: 100%;
  aspect-ratio: 5 / 4;
  margin-bottom: 0.5rem;
  object-fit: cover;
}
.grid span {
  display: block;
  padding: 0 0.75rem;
  font-size: inherit;
}
