* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 560px;
  min-height: 100dvh;
  margin: 0 auto;
  background: #f9f9f9;
  color: #2a2a2a;
  font: 15px/22px Poppins, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 16px 20px;
  font-size: 24px;
  font-weight: 600;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
  padding: 0 20px 24px;
}
footer {
  position: sticky;
  bottom: 0;
  padding: 12px 20px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid #e8e8e8;
  background: #fff;
}
h1 {
  font-size: 24px;
  font-weight: 600;
  line-height: 30px;
}
h2 {
  font-size: 17px;
  font-weight: 600;
}
strong {
  color: #2a2a2a;
  font-weight: 600;
}
.secondary {
  margin-top: 4px;
  color: #616161;
  font-size: 13px;
  line-height: 18px;
}
svg[hidden] {
  display: none;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.bids {
  display: flex;
  align-items: center;
  gap: 6px;
}
.bids .icon {
  width: 16px;
  color: #e01a66;
}
.photos {
  display: flex;
  gap: 8px;
  margin: 0 -20px;
  padding: 0 20px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}
.photos figure {
  position: relative;
  flex: none;
  width: 92%;
  scroll-snap-align: center;
}
.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 16px;
  background: #f3f3f3;
  object-fit: cover;
}
.photos figcaption {
  position: absolute;
  right: 12px;
  bottom: 12px;
  padding: 2px 10px;
  border-radius: 999px;
  background: rgb(0 0 0 / 65%);
  color: #fff;
  font-size: 12px;
  font-weight: 600;
}
.photos figure:only-child {
  width: 100%;
}
.price {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  margin-top: 12px;
  font-size: 30px;
  font-weight: 600;
  line-height: 36px;
}
.tag {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 999px;
  background: #e8e8e8;
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
}
.tag .icon {
  width: 14px;
  height: 14px;
}
.tag.brand {
  background: #fff0f5;
  color: #c2185b;
}
.tag.caution {
  background: #fff8e6;
  color: #8a650d;
}
.tag.success {
  background: #e6f7ef;
  color: #075f42;
}
.papers {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
  padding: 0;
}
.specs {
  display: flex;
  justify-content: space-around;
  padding: 16px 8px;
  border: 1px solid #e8e8e8;
  border-radius: 16px;
  background: #fff;
  color: #616161;
  font-size: 13px;
  line-height: 18px;
  list-style: none;
  text-align: center;
}
.specs strong,
.notice strong {
  display: block;
}
.description {
  margin-top: 4px;
  white-space: pre-line;
}
.notice {
  display: flex;
  gap: 12px;
  padding: 14px;
  border-radius: 12px;
  font-size: 13px;
  line-height: 18px;
  background: #fff0f5;
}
.notice.warning,
.notice.warning strong {
  background: #fde8ea;
  color: #ae263a;
}
.unavailable {
  margin: auto 0;
  text-align: center;
}
.unavailable .secondary {
  margin-top: 8px;
  font: inherit;
}
.icon-well {
  display: inline-flex;
  margin-bottom: 16px;
  padding: 18px;
  border-radius: 20px;
  background: #fff0f5;
  color: #c2185b;
}
.icon-well .icon {
  width: 36px;
  height: 36px;
}
.button {
  display: block;
  padding: 15px;
  border-radius: 12px;
  background: linear-gradient(90deg, #e01a66, #d63f22);
  color: #fff;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button:active,
.stores a:active {
  opacity: 0.8;
}
.stores {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 14px;
  margin-bottom: -8px;
  color: #616161;
  font-size: 13px;
}
.stores a {
  padding: 11px 0;
  color: #c2185b;
  font-weight: 600;
}
