.device-caption {
  margin: 0;
  padding: 4px;
  background: var(--tint);
  color: var(--onTint);
  font-size: 12px;
  font-weight: 600;
  text-align: center;
}
